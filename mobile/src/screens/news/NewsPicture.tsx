import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Hemicycle } from '../../components';
import { gradients } from '../../constants';
import { serverUrl } from '../../helpers/links';

interface Props {
  url: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A post's picture over the brand's art, which shows when there is none or it can't be loaded. */
export function NewsPicture({ url, style }: Props): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={gradients.art}
      locations={[0, 0.62, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[url ? styles.picture : styles.art, style]}
    >
      <Hemicycle width={280} right={-18} bottom={-32} />
      {url ? (
        <Image
          source={{ uri: serverUrl(url) }}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  art: { height: 140, overflow: 'hidden' },
  picture: { aspectRatio: 16 / 9, overflow: 'hidden' },
});
