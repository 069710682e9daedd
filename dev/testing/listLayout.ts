import { View } from 'react-native';

import { sizes } from '@/constants/theme';

const LIST_WIDTH = 350;

/** Gives every view the height of a row. Views measure 0 in Jest, so FlashList renders all rows. */
export function mockListLayout(): void {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 0, LIST_WIDTH, sizes.row));
}
