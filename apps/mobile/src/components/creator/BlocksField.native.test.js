import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { DEFAULT_DEPENDENCIES } from '../../contexts/DependenciesContext';
import { AppProviders } from '../app/AppProviders';
import { BlocksField } from './BlocksField';

function BlocksForm() {
  const form = useForm({ defaultValues: { blocks: [] } });
  return <BlocksField form={form} onBlockAdded={() => {}} />;
}

const pressButton = async (label) => fireEvent.press(await screen.findByLabelText(label));

beforeEach(async () => {
  jest.useFakeTimers();
  render(
    <AppProviders dependencies={DEFAULT_DEPENDENCIES}>
      <BlocksForm />
    </AppProviders>,
  );
  await pressButton('Add reps block');
  await pressButton('Add rest block');
});

test('a move changes the order in which a screen reader finds the blocks', async () => {
  await pressButton('Move block 2 up');

  const amountFields = screen.getAllByLabelText(/^Block \d (reps|seconds)$/);
  expect(amountFields.map(({ props }) => props.value)).toEqual(['30', '10']);
});

test('a move is announced', async () => {
  await pressButton('Move block 1 down');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Moved to position 2',
  );
});
