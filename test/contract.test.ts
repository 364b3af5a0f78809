import { readdirSync } from 'node:fs';
import * as v from 'valibot';

function requireAll(directory) {
  return readdirSync(directory).map(fileName => require(`${directory}/${fileName}`));
}

// The Kotlin tests read the same files, so both languages agree with one set of examples.
const contracts = requireAll(`${__dirname}/contract`);
const schemas = Object.assign({}, ...requireAll(`${__dirname}/../src/types`));

test.each(contracts.flatMap(contract => Object.entries(contract.enums)))(
  '%s has exactly the options of the contract',
  (schemaName, options) => {
    expect(schemas[schemaName].options).toEqual(options);
  },
);

test.each(contracts.flatMap(contract => Object.entries(contract.payloads)))(
  '%s parses each example of the contract to an equal value',
  (schemaName, examples) => {
    expect(v.parse(v.pipe(v.array(schemas[schemaName]), v.nonEmpty()), examples)).toStrictEqual(
      examples,
    );
  },
);
