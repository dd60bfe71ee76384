import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN = 700;

const REGULAR = { photo: 80, code: 200, largeText: 'heading' } as const;
const COMPACT = { photo: 56, code: 148, largeText: 'row' } as const;

/** On a small phone the card shrinks, so that its code can be scanned without scrolling. */
export const useCardSizes = () => (useWindowDimensions().height < SHORT_SCREEN ? COMPACT : REGULAR);
