import { Image } from 'react-native';

/** Decorative: render the app's name as text beside it. */
export function AppLogo({ size = 88 }: { size?: number }) {
  return (
    <Image
      source={require('../../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
      accessible={false}
    />
  );
}
