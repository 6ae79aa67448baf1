// Expo's command line, told on any shell not to call its maker.
process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
require('expo/bin/cli');
