import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

/** Phones load the full font files. Browsers fetch only the subsets that the page needs. */
export async function loadFonts(webBasePath) {
  if (Platform.OS === 'web') {
    const link = document.createElement('link');
    link.rel = 'stylesheet';
    link.href = `${webBasePath}/fonts/fonts.css`;
    document.head.append(link);
    return;
  }
  await loadAsync({
    ...Ionicons.font,
    'Pretendard-Medium': require('../../assets/fonts/Pretendard-Medium.otf'),
    'Pretendard-Bold': require('../../assets/fonts/Pretendard-Bold.otf'),
    'Pretendard-ExtraBold': require('../../assets/fonts/Pretendard-ExtraBold.otf'),
  });
}
