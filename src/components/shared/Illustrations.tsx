import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

const HERO_ASPECT_RATIO = 390 / 200;

export function Logo({ size }: { size: number }) {
  const style = { width: size, height: size };
  return <Image accessibilityLabel="" source={require('../../../assets/logo.png')} style={style} />;
}

/** The dump truck scene, as wide as its parent. */
export function HeroIllustration() {
  const source = require('../../../assets/hero.png');
  return <Image accessibilityLabel="" source={source} style={styles.hero} />;
}

const styles = StyleSheet.create({
  hero: { width: '100%', aspectRatio: HERO_ASPECT_RATIO },
});
