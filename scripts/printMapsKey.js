// Gradle and Xcode run this, so that they read `.env` as the bundle does.
process.stdout.write(require('./readEnvFile')().GOOGLE_MAPS_API_KEY ?? '');
