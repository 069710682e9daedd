import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { CodeField } from './CodeField';

function ControlledCodeField({ initialCode }: { initialCode: string }) {
  const [code, setCode] = useState(initialCode);
  return <CodeField label="Code" length={6} value={code} onChangeText={setCode} />;
}

function renderCodeInput(initialCode = '') {
  render(<ControlledCodeField initialCode={initialCode} />);
  return screen.getByLabelText('Code');
}

it('removes the spaces of a pasted code and keeps its leading zero', async () => {
  const input = renderCodeInput();

  await userEvent.paste(input, ' 012 345');

  expect(input).toHaveDisplayValue('012345');
});

it('sets no maxLength, which would truncate a pasted code natively', () => {
  expect(renderCodeInput()).not.toHaveProp('maxLength');
});

it.each([
  ['Arabic-Indic', '٠١٢٧٨٩'],
  ['Persian', '۰۱۲۷۸۹'],
  ['Devanagari', '०१२७८९'],
  ['Bengali', '০১২৭৮৯'],
  ['Thai', '๐๑๒๗๘๙'],
  ['Myanmar', '၀၁၂၇၈၉'],
  ['full-width', '０１２７８９'],
])('converts %s digits to ASCII', async (_script, digits) => {
  const input = renderCodeInput();

  await userEvent.type(input, digits);

  expect(input).toHaveDisplayValue('012789');
});

it('ignores a digit typed after the last cell', async () => {
  const input = renderCodeInput('123456');

  await userEvent.type(input, '7');

  expect(input).toHaveDisplayValue('123456');
});

it('replaces existing digits with a complete code pasted after them', async () => {
  const input = renderCodeInput('99');

  await userEvent.paste(input, '99 012 345');

  expect(input).toHaveDisplayValue('012345');
});

it('reports no change for a character that is not a digit', async () => {
  const onChangeText = jest.fn();
  render(<CodeField label="Code" length={4} value="12" onChangeText={onChangeText} />);

  await userEvent.type(screen.getByLabelText('Code'), '-');

  expect(onChangeText).not.toHaveBeenCalled();
});
