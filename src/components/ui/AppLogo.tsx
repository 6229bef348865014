import { Image } from 'react-native';

type Props = { size?: number };

/** Decorative: render the app's name as text beside it. */
export function AppLogo({ size = 88 }: Props) {
  return (
    <Image
      source={require('../../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
      accessible={false}
    />
  );
}
