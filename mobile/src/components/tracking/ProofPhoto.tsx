import { type ReactElement, useState } from 'react';
import {
  Image,
  Modal,
  StatusBar,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '@/components/base/AppPressable';
import { Icon } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { IconCircle } from '@/components/base/IconCircle';
import { colors, spacing } from '@/theme';

interface ProofPhotoProps {
  url: string;
  /** Must give the cropped photo its height. */
  style: StyleProp<ViewStyle>;
}

/** A cropped photo that opens uncropped on the full screen. */
export function ProofPhoto({ url, style }: ProofPhotoProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <AppPressable
        aria-label="View delivery photo"
        onPress={() => setIsExpanded(true)}
        style={[styles.frame, style]}>
        <Icon name="image" size={32} color="textSecondary" />
        <Image
          aria-hidden
          source={{ uri: url }}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.expandIcon}>
          <IconCircle
            icon="maximize-2"
            size={36}
            color="white"
            backgroundColor="backdrop"
          />
        </View>
      </AppPressable>
      <Modal
        aria-label="Delivery photo"
        visible={isExpanded}
        animationType="fade"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => setIsExpanded(false)}>
        <StatusBar barStyle="light-content" />
        <Image
          accessible
          aria-label="Delivery photo"
          source={{ uri: url }}
          resizeMode="contain"
          style={styles.fullPhoto}
        />
        <IconButton
          icon="x"
          label="Close photo"
          color="white"
          onPress={() => setIsExpanded(false)}
          style={[styles.closeButton, { top: insets.top + spacing.gutter }]}
        />
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  expandIcon: {
    position: 'absolute',
    top: spacing.gutter,
    right: spacing.gutter,
  },
  fullPhoto: { flex: 1, backgroundColor: colors.black },
  closeButton: {
    position: 'absolute',
    right: spacing.gutter,
    backgroundColor: colors.backdrop,
  },
});
