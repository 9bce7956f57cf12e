module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': {
      platforms: {
        ios: {
          // Replaces the library's phase, which runs even when GoogleService-Info.plist is absent.
          scriptPhases: [
            {
              name: 'Upload Crashlytics symbols',
              script:
                'if [ -f "$PROJECT_DIR/GoogleService-Info.plist" ]; then "$PODS_ROOT/FirebaseCrashlytics/run"; fi',
              execution_position: 'after_compile',
              input_files: [
                '${DWARF_DSYM_FOLDER_PATH}/${DWARF_DSYM_FILE_NAME}/Contents/Resources/DWARF/${TARGET_NAME}',
                '$(BUILT_PRODUCTS_DIR)/$(INFOPLIST_PATH)',
              ],
            },
          ],
        },
      },
    },
  },
};
