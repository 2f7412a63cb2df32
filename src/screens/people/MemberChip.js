import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FilterChip, useSheet} from '../../components';
import {useGetMemberQuery} from '../../services/api';
import {MemberChooser} from './MemberChooser';

/**
 * A filter by member. `onChange` receives the member's id, or undefined for everyone.
 * `formatName` turns the member's name into the label.
 * `title`, `filter` and `isEligible` go to MemberChooser.
 */
export function MemberChip({
  memberId,
  onChange,
  allLabel,
  formatName = name => name,
  ...chooserProps
}) {
  const {t} = useTranslation();
  const sheet = useSheet();
  const [chosenMember, setChosenMember] = useState(null);
  const isChosenHere = chosenMember?.id === memberId;
  // An id that another screen passed in comes without a name.
  const {currentData: fetchedMember} = useGetMemberQuery(
    {id: memberId},
    {skip: !memberId || isChosenHere},
  );
  const member = isChosenHere ? chosenMember : fetchedMember;
  const memberLabel = member
    ? formatName(member.displayName)
    : chooserProps.title;
  const noneLabel = allLabel ?? t('common:words.everyone');

  function selectMember(selected) {
    setChosenMember(selected);
    onChange(selected?.id);
  }

  return (
    <>
      <FilterChip
        label={memberId ? memberLabel : noneLabel}
        onPress={sheet.open}
        onClear={memberId ? () => onChange(undefined) : undefined}
      />
      <MemberChooser
        {...sheet.props}
        {...chooserProps}
        noneLabel={noneLabel}
        selectedId={memberId}
        onSelect={selectMember}
      />
    </>
  );
}
