const { expo } = require("../app.json");

// Expo Go and the browser preview use no native build settings, so the plugins are left out.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, "web"],
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
