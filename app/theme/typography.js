import { LeagueSpartan_700Bold } from '@expo-google-fonts/league-spartan/700Bold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

export const fontAssets = { Ionicons, LeagueSpartan_700Bold, Poppins_400Regular, Poppins_600SemiBold };

export const fonts = {
  heading: 'LeagueSpartan_700Bold',
  body: 'Poppins_400Regular',
  strong: 'Poppins_600SemiBold',
};

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 32, lineHeight: 36 },
  title: { fontFamily: fonts.heading, fontSize: 25, lineHeight: 29 },
  heading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 24 },
  subheading: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 14, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 21 },
  listTitle: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.body, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 18 },
  overline: {
    fontFamily: fonts.strong,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  input: { fontFamily: fonts.body, fontSize: 16 },
};
