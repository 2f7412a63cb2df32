import {screen} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing';
import {UnsentRecordMenu} from './UnsentRecordMenu';

it('says why a record whose sending has started cannot be edited', async () => {
  const record = {id: 'claim-1', status: 'queued', isEditable: false};

  await renderScreen(UnsentRecordMenu, {
    props: {visible: true, record, onEdit() {}},
  });

  const name = /Sending has started/;
  expect(screen.getByRole('button', {name})).toBeDisabled();
});
