const getReleaseConfig = require("../app.config");

module.exports = (context) => ({
  ...getReleaseConfig(context),
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
});
