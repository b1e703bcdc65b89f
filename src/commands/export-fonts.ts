import emoji from '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf';
import cjk from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import medium from '../../assets/fonts/Inter-Medium.ttf';
import regular from '../../assets/fonts/Inter-Regular.ttf';
import semiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import monoMedium from '../../assets/fonts/JetBrainsMono-Medium.ttf';
import mono from '../../assets/fonts/JetBrainsMono-Regular.ttf';
import type { ReportFontName } from '../formats/export/pdf/report-input';

/** The arguments of `FileService.readAsset`. Importing an asset does not read it. */
export const REPORT_FONT_SOURCES: Record<ReportFontName, number | string> = {
  regular,
  medium,
  semiBold,
  mono,
  monoMedium,
  emoji,
  cjk,
};
