import { fileURLToPath, pathToFileURL } from 'node:url';
import { build } from 'esbuild';

const WIDGET_DIRECTORY = fileURLToPath(new URL('../../mobile/src/widgets/', import.meta.url));

/** The part of React Native that react-native-android-widget uses. */
const REACT_NATIVE_STUB = `
  const launcher = { drawings: [] };
  module.exports = {
    launcher,
    Platform: { OS: 'android' },
    StyleSheet: { create: (styles) => styles },
    AppRegistry: { registerHeadlessTask: (_name, getTask) => (launcher.runHeadlessTask = getTask()) },
    NativeModules: {
      AndroidWidget: {
        getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
        drawWidgetById: (drawing) => launcher.drawings.push(drawing),
      },
    },
  };`;

const nativeBoundaryPlugin = {
  name: 'native-boundary',
  setup(builder) {
    builder.onResolve({ filter: /^react-native$/ }, ({ path }) => ({ path, namespace: 'stub' }));
    builder.onLoad({ filter: /./, namespace: 'stub' }, () => ({ contents: REACT_NATIVE_STUB }));
    builder.onResolve({ filter: /^\.\.\/tasks\// }, ({ path }) => ({
      path: pathToFileURL(WIDGET_DIRECTORY + path).href,
      external: true,
    }));
  },
};

/**
 * Resolves to the exports of the production Android host, running on the real widget library, and to `launcher`:
 * `runHeadlessTask(event)` starts the registered task as Android does, and `drawings` lists the trees that were drawn.
 */
export async function loadAndroidWidgetHost() {
  const { outputFiles } = await build({
    stdin: {
      contents: "export * from './widgetHost.js'; export { launcher } from 'react-native';",
      resolveDir: WIDGET_DIRECTORY,
    },
    bundle: true,
    write: false,
    format: 'esm',
    jsx: 'automatic',
    loader: { '.js': 'jsx' },
    plugins: [nativeBoundaryPlugin],
  });
  return import(
    `data:text/javascript,${encodeURIComponent(`${outputFiles[0].text}//# sourceURL=androidWidgetHost.js`)}`
  );
}
