import { useWindowDimensions } from 'react-native';
import { widths } from '@/constants/theme';

interface Layout {
  width: number;
  wide: boolean;
  twoColumns: boolean;
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const twoColumns = width >= widths.twoColumnsFrom;
  return { width, wide: width >= widths.wideFrom, twoColumns, gutter: twoColumns ? 48 : 20 };
}
