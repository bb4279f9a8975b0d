import { act, render } from '@testing-library/react-native';
import { ScannerView } from '@/platform/adapters/ScannerView';
import { useCodeReader as useAndroidReader } from '@/platform/adapters/useCodeReader.android';
import * as codeReader from '@/platform/adapters/useCodeReader.ios';
import { EnvironmentContext } from '@/platform/environment';
import { CameraPane } from '@/screens/scanning/CameraPane';

const IMEI = '356938035643809';
const EAN = '4779027312345';

let mockNative;

jest.mock('@/screens/scanning/useIsInFront', () => ({
  useIsInFront: () => mockNative.isInFront,
}));
jest.mock('react-native-vision-camera', () => ({
  Camera({ ref, ...props }) {
    ref.current = { controller: mockNative.controller };
    mockNative.camera = props;
    return null;
  },
  isScannedCode: object => 'value' in object,
  useObjectOutput: ({ types, onObjectsScanned }) => ({
    formats: types,
    decode: values => onObjectsScanned(values.map(value => ({ value }))),
  }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: ({ barcodeFormats, onBarcodeScanned, onError }) => ({
    formats: barcodeFormats,
    decode: values => onBarcodeScanned(values.map(rawValue => ({ rawValue }))),
    fail: onError,
  }),
}));

afterEach(() => jest.restoreAllMocks());

function openCamera({
  system = 'iOS',
  isInFront = true,
  hasTorch = true,
  isTorchOn = false,
} = {}) {
  // Jest resolves the iOS file, as Metro does for an iPhone.
  if (system === 'Android') {
    jest
      .spyOn(codeReader, 'useCodeReader')
      .mockImplementation(useAndroidReader);
  }
  const setTorchMode = jest.fn(async () => {});
  mockNative = {
    isInFront,
    controller: { device: { hasTorch }, setTorchMode },
  };
  const events = { onReady: jest.fn(), onUnavailable: jest.fn() };
  const sightings = [];
  render(
    <EnvironmentContext value={{ platform: { ScannerView } }}>
      <CameraPane
        camera={{ access: 'granted', isTorchOn, ...events }}
        onSighting={({ fresh }) => sightings.push(fresh)}
      />
    </EnvironmentContext>,
  );
  return { sightings, setTorchMode, ...events };
}

const decoder = () => mockNative.camera.outputs[0];
const showFrame = (...values) => act(() => decoder().decode(values));
const report = event => act(async () => mockNative.camera[event]());

describe.each(['Android', 'iOS'])('on %s', system => {
  test('several codes in one frame arrive together', () => {
    const { sightings } = openCamera({ system });

    showFrame(EAN, IMEI);

    expect(sightings).toEqual([[EAN, IMEI]]);
  });

  test('one code on many frames counts once', () => {
    const { sightings } = openCamera({ system });

    for (let frame = 0; frame < 30; frame += 1) {
      showFrame(IMEI);
    }

    expect(sightings).toEqual([[IMEI]]);
  });

  test('a number printed as both a barcode and a QR code counts once', () => {
    const { sightings } = openCamera({ system });

    showFrame(IMEI, IMEI);

    expect(sightings).toEqual([[IMEI]]);
  });

  test('a code with an empty value is left out', () => {
    const { sightings } = openCamera({ system });

    showFrame('', undefined);
    showFrame(undefined, IMEI);

    expect(sightings).toEqual([[IMEI]]);
  });

  test('a frame that arrives after the screen has left is dropped', () => {
    const { sightings } = openCamera({ system, isInFront: false });

    showFrame(IMEI);

    expect(sightings).toEqual([]);
  });
});

test.each([
  ['Android', ['itf', 'qr-code']],
  ['iOS', ['interleaved-2-of-5', 'itf-14', 'qr']],
])('%s looks for the formats on trackers and SIMs', (system, ownNames) => {
  openCamera({ system });

  expect(new Set(decoder().formats)).toEqual(
    new Set(['code-128', 'code-39', 'ean-13', 'data-matrix', ...ownNames]),
  );
});

test('a camera that will not start is reported as unavailable', async () => {
  const { onUnavailable } = openCamera();

  await report('onError');

  expect(onUnavailable).toHaveBeenCalled();
});

test('a frame that cannot be decoded leaves the camera open', () => {
  const { onUnavailable } = openCamera({ system: 'Android' });

  decoder().fail(new Error('`ImageProxy` does not have an `Image`!'));

  expect(onUnavailable).not.toHaveBeenCalled();
});

test.each([true, false])(
  'a started camera reports hasTorch as %s',
  async hasTorch => {
    const { onReady } = openCamera({ hasTorch });

    await report('onStarted');

    expect(onReady).toHaveBeenCalledWith({ hasTorch });
  },
);

test('the torch is lit again after the camera has paused', async () => {
  const { setTorchMode } = openCamera({ isTorchOn: true });
  await report('onStarted');

  await report('onStopped');
  await report('onStarted');

  expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

test('a torch that will not switch leaves the camera open', async () => {
  const { setTorchMode, onUnavailable } = openCamera({ isTorchOn: true });
  setTorchMode.mockRejectedValue(new Error('Camera is not active.'));

  await report('onStarted');

  expect(onUnavailable).not.toHaveBeenCalled();
});
