/** dev/scripts/copyPublicAssets.js fills this directory. */
const ASSET_PATH = '/tesseract';

async function startWorker() {
  const { createWorker, OEM } = await import('tesseract.js');
  const worker = await new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${ASSET_PATH}/worker.min.js`,
      corePath: `${ASSET_PATH}/tesseract-core-simd-lstm.wasm.js`,
      langPath: ASSET_PATH,
      workerBlobURL: false,
      cacheMethod: 'none',
      // createWorker never settles if the language data fails to load; it only calls this handler.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({ preserve_interword_spaces: '1', debug_file: '/dev/null' });
  return worker;
}

export function createFlyerServices() {
  let worker;
  async function recognizeText(uri) {
    worker ??= await startWorker();
    const { data } = await worker.recognize(uri, { rotateAuto: true });
    return data.text.split('\n');
  }
  return { textRecognizer: { recognizeText } };
}
