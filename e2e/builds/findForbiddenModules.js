const PROJECT_TOOLING_PATTERN = /(^|\/)(dev|e2e|benchmarks|testing)\/|\.test\.js$/;
const FORBIDDEN_PACKAGE_PATTERN =
  /react-native-firebase|analytics|admob|mobile-ads|fbsdk|amplitude|mixpanel|segment|appsflyer|posthog|insights|tesseract|@porchlight\/dev/;

export function getPackageName(modulePath) {
  return modulePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];
}

/** Returns those of a source map's modulePaths that must not be in a production build. */
export function findForbiddenModules(modulePaths) {
  return modulePaths.filter((modulePath) => {
    const packageName = getPackageName(modulePath);
    return packageName ? FORBIDDEN_PACKAGE_PATTERN.test(packageName) : PROJECT_TOOLING_PATTERN.test(modulePath);
  });
}
