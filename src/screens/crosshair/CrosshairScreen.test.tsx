import { screen } from '@testing-library/react-native';
import {
  doublePressButton,
  getControl,
  pressAndroidBack,
  pressButton,
  pressControl,
  setSlider,
} from '../../../test/controls';
import { renderScenario } from '../../../test/renderApp';

let device;

beforeEach(async () => {
  ({ device } = await renderScenario('empty'));
  await pressControl('tab', 'Game Mode');
  await pressButton(/^Crosshair, /);
  await pressControl('radio', 'Circle');
});

async function saveAndListRows() {
  await pressButton('Save');
  return device.driver.execute('SELECT * FROM CrosshairConfig');
}

test('the preview follows each change before Save', async () => {
  await pressControl('radio', 'Red');
  await setSlider('Size', 40);
  expect(screen.getByLabelText('Preview: Red circle · 40 dp')).toBeOnTheScreen();
});

test('Save stores every field in the one active row', async () => {
  await pressControl('radio', 'White');
  await setSlider('Size', 64);
  await setSlider('Opacity', 20);
  await setSlider('Offset X', -200);
  await pressButton('Move down 1 dp');
  expect(await saveAndListRows()).toMatchObject([
    {
      style: 'circle',
      color: '#ffffff',
      sizeDp: 64,
      opacity: 20,
      offsetX: -200,
      offsetY: 1,
      isActive: 1,
    },
  ]);
});

test('a step stops at the end of the offset range', async () => {
  await setSlider('Offset X', 200);
  await pressButton('Move right 1 dp');
  expect(await saveAndListRows()).toMatchObject([{ offsetX: 200 }]);
});

test('Recenter resets only the offset', async () => {
  await setSlider('Offset X', 30);
  await setSlider('Offset Y', -30);
  await pressButton('Recenter');
  expect(await saveAndListRows()).toMatchObject([{ style: 'circle', offsetX: 0, offsetY: 0 }]);
});

test('Cancel discards the changes', async () => {
  await pressButton('Cancel');
  expect(screen.getByText('Green cross · 24 dp')).toBeOnTheScreen();
});

test('a double tap on Save goes back one screen', async () => {
  await doublePressButton('Save');
  expect(screen.getByText('Green circle · 24 dp')).toBeOnTheScreen();
});

test('Keep editing after Android Back keeps the changes', async () => {
  await pressAndroidBack();
  await pressButton('Keep editing');
  expect(getControl('radio', 'Circle')).toBeChecked();
});

test('a failed Save keeps the changes on screen', async () => {
  device.recorder.faults = { CrosshairConfig: 'UNKNOWN' };
  await pressButton('Save');
  expect(getControl('radio', 'Circle')).toBeChecked();
});
