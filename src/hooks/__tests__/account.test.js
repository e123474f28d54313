import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { waitForCacheWrite } from '../../../test/support/cache';
import { buildReportSubmission } from '../../../test/support/dataLayer';
import { pressButton } from '../../../test/support/interactions';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { setUpTestServer } from '../../../test/support/testServer';
import { Button } from '../../components/Button';
import { storeSubmission } from '../../offline/submissionQueue';
import { useDeleteAccount, useSignOut, useUser } from '../account';
import { useLists } from '../lists';

const server = setUpTestServer();

function AccountActions() {
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const listCount = useLists().length;
  if (!useUser()) return <Button label="Signed out" />;
  return (
    <>
      <Button label={`${listCount} lists`} />
      <Button label="Sign out" onPress={() => signOut.mutate()} />
      <Button label="Delete" onPress={() => deleteAccount.mutate({ deleteReports: false })} />
    </>
  );
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('signs out while the server is unreachable', async () => {
  const { services } = await renderWithProviders(<AccountActions />, {
    server,
    user: server.addUser(),
  });
  server.setReachable(false);

  await pressButton('Sign out');

  await screen.findByText('Signed out');
  expect(await services.tokenStorage.get()).toBeNull();
});

test('deleting the account leaves nothing of it on the device', async () => {
  const user = server.addUser();
  const venue = server.addVenue({ isClosed: true });
  server.addList(user, { venueIds: [venue.id] });
  await storeSubmission(user.id, buildReportSubmission({ venue }));
  const { services } = await renderWithProviders(<AccountActions />, { server, user });
  await screen.findByText('2 lists');
  await waitFor(async () => expect(await readStorage()).toContain(venue.shareUrl));

  await pressButton('Delete');
  await screen.findByText('Signed out');
  await waitForCacheWrite();

  expect(await readStorage()).not.toMatch(new RegExp(`${user.id}|${user.authId}|${venue.id}`));
  expect(await services.tokenStorage.get()).toBeNull();
});
