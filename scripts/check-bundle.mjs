// Fails when the phone's bundle holds development code or its bytecode exceeds the size limit.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|e2e|bench|node_modules\/(sql\.js|react-native-web|react-dom))\/|\.test\.tsx?$/;
const PAPER_INDEX_PATTERN = /react-native-paper\/(src|lib\/\w+)\/index\./;

const [sourceMapPath, bytecodePath, maxBytes] = process.argv.slice(2);
const paths = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(source =>
  relative('.', source),
);
const bytecodeBytes = statSync(bytecodePath).size;
console.log(`${paths.length} modules, ${bytecodeBytes} bytes of Hermes bytecode`);

assert.ok(paths.includes('src/native/nativeServices.ts'), 'the bundle lacks the native services');
assert.deepEqual(
  paths.filter(path => DEVELOPMENT_PATH_PATTERN.test(path)),
  [],
);
assert.ok(
  !paths.some(path => PAPER_INDEX_PATTERN.test(path)),
  'the bundle holds all of react-native-paper: an import has no mapping in its Babel plugin',
);
assert.ok(
  bytecodeBytes <= Number(maxBytes),
  `bytecode must be at most ${maxBytes} bytes, received ${bytecodeBytes}`,
);
