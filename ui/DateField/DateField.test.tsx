import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderUi } from '@/test/ui/renderUi';

import { DateField } from '.';

test('DateField reports the date and closes the picker when a date is picked', async () => {
  const onChange = jest.fn();
  await renderUi(<DateField label="Due" value="2027-01-18" onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Due, Mon 18 Jan 2027' }));
  await fireEvent.changeText(screen.getByLabelText('Due'), '2027-02-12');
  expect(onChange).toHaveBeenCalledWith('2027-02-12');
  expect(screen.queryByLabelText('Due')).toBeNull();
});
