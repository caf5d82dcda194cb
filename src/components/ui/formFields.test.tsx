import { amountField, nameField, qtyField } from '@domain/fields';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';

import {
  Button,
  FormAmountField,
  FormDecimalField,
  FormTextField,
  UiProvider,
  useZodForm,
} from '.';

const schema = z.object({ name: nameField, price: amountField, weight: qtyField.nullable() });

function ProductForm({ onSave }) {
  const { control, handleSubmit } = useZodForm(schema, {
    name: 'Kibble',
    price: 100,
    weight: null,
  });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <FormAmountField control={control} name="price" label="Price" />
      <FormDecimalField control={control} name="weight" label="Weight" />
      <Button label="Save" onPress={handleSubmit((values) => onSave(values))} />
    </>
  );
}

async function submitWithText(label, text) {
  const onSave = jest.fn();
  render(
    <UiProvider currency="USD" currencyExponent={2}>
      <ProductForm onSave={onSave} />
    </UiProvider>,
  );
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  return onSave;
}

it('submits an amount in minor units', async () => {
  const onSave = await submitWithText('Price', '12,50');

  expect(onSave).toHaveBeenCalledWith({ name: 'Kibble', price: 1250, weight: null });
});

it('does not save a malformed optional number as empty', async () => {
  const onSave = await submitWithText('Weight', '1,2,3');

  expect(onSave).not.toHaveBeenCalled();
});

it('keeps malformed text in the field', async () => {
  await submitWithText('Weight', '1,2,3');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('1,2,3');
});

it.each([
  ['Name', ' ', 'This is required.'],
  ['Price', '', 'This is required.'],
  ['Price', '99999999999', 'This amount is too large.'],
  ['Weight', '0', 'Enter more than 0.'],
  ['Name', 'a\0', "This has a character that can't be saved. Type it again."],
])('words the problem with %s %j', async (label, text, expectedMessage) => {
  await submitWithText(label, text);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
