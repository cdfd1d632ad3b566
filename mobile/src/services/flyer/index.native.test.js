import { createFlyerServices } from './index.js';

const mockExtractText = jest.fn();

jest.mock('expo-modules-core', () => {
  const actualModule = jest.requireActual('expo-modules-core');
  const extractor = { isSupported: true, extractTextFromImage: (path) => mockExtractText(path) };
  return {
    ...actualModule,
    requireNativeModule: (name) => (name === 'ExpoTextExtractor' ? extractor : actualModule.requireNativeModule(name)),
  };
});

const { textRecognizer } = createFlyerServices();

test('passes a decoded path to the native module when the URI is percent-encoded', async () => {
  mockExtractText.mockResolvedValueOnce(['Bake sale\nOct 4', '3pm']);
  const entries = await textRecognizer.recognizeText('file:///cache/%40porchlight/school%20flyer.jpg');
  expect(mockExtractText).toHaveBeenLastCalledWith('/cache/@porchlight/school flyer.jpg');
  expect(entries).toEqual(['Bake sale\nOct 4', '3pm']);
});

test('rejects when the native module rejects', async () => {
  mockExtractText.mockRejectedValueOnce(new Error('Model not downloaded'));
  await expect(textRecognizer.recognizeText('file:///cache/flyer.jpg')).rejects.toThrow('Model not downloaded');
});
