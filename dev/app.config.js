const getReleaseConfig = require("../app.config");

process.env.TACKBOARD_SUPPORT_EMAIL ??= "support@example.com";

module.exports = (context) => ({
  ...getReleaseConfig(context),
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
});
