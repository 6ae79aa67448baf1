import { updateMe } from '@arengo/contract/accounts';
import { lineSchema } from '@arengo/contract/core';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { callApi } from '../../src/api/callApi';
import {
  Button,
  DiscardGuard,
  FormError,
  Screen,
  SelectField,
  Text,
  TextField,
} from '../../src/components';
import { useAppForm } from '../../src/hooks/useAppForm';
import { useRequireAccount } from '../../src/hooks/useRequireAccount';
import { useSocket } from '../../src/hooks/useSocket';
import { MoreScreen } from '../../src/screens/more/MoreScreen/MoreScreen';

function Lobby({ navigation }) {
  const requireAccount = useRequireAccount();
  const [count, setCount] = useState(0);
  return (
    <Screen title="Lobby">
      <Button
        label="Go to the secret"
        onPress={() => navigation.navigate('Secret', { id: '1' })}
      />
      <Button
        label={`Count ${count}`}
        onPress={() => requireAccount(() => setCount(count + 1))}
      />
    </Screen>
  );
}

const whispers = {
  path: '/ws/secrets/:id',
  message: z.object({ type: z.literal('whisper'), text: z.string() }),
};

function Secret({ route }) {
  const [heard, setHeard] = useState('nothing');
  useSocket(whispers, {
    params: route.params,
    onMessage: ({ text }) => setHeard(text),
  });
  return (
    <Screen title={`Secret ${route.params?.id}`}>
      <Text>{`Heard ${heard}`}</Text>
    </Screen>
  );
}

function Form({ navigation }) {
  const dispatch = useDispatch();
  const form = useAppForm({
    schema: z.object({
      first_name: lineSchema(1, 10),
      city: z.string().optional(),
    }),
    defaultValues: { first_name: '' },
    async onSubmit(body) {
      await dispatch(callApi(updateMe, { body }));
      navigation.goBack();
    },
  });
  return (
    <Screen
      title="Form"
      footer={
        <Button write label="Send" busy={form.isBusy} onPress={form.submit} />
      }
    >
      <TextField
        control={form.control}
        name="first_name"
        label="Name"
        limit={10}
      />
      <SelectField
        control={form.control}
        name="city"
        label="City"
        options={[{ value: 'TO', label: 'Torino' }]}
      />
      <FormError message={form.error} />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}

/** The More area, with screens that use the frame as any area would. */
export const moreArea = {
  tabs: { More: MoreScreen },
  screens: {
    Lobby: { component: Lobby, path: 'lobby', access: 'open' },
    Secret: { component: Secret, path: 'secret/:id' },
    StaffRoom: { component: Secret, path: 'staff-room', access: ['staff'] },
    Form: { component: Form, path: 'form' },
  },
  more: [
    {
      group: 'team',
      icon: 'key-outline',
      label: 'Staff room',
      screen: 'StaffRoom',
    },
  ],
};
