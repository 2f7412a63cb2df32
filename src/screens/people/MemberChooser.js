import {
  ChooserSheet,
  MemberAvatar,
  useChooserQuery,
  useEnums,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';

const isNotDeactivated = member => member.status !== 'deactivated';

/** A searchable sheet of the members that match `filter` (arguments of listMembers) and `isEligible`. */
export function MemberChooser({
  filter,
  isEligible = isNotDeactivated,
  ...sheetProps
}) {
  const {getEnumLabel} = useEnums();
  const chooser = useChooserQuery('listMembers', filter, {
    getText: member =>
      joinDetails(member.displayName, member.email, member.team),
  });
  return (
    <ChooserSheet
      {...sheetProps}
      {...chooser}
      items={chooser.items.filter(isEligible)}
      getLabel={member => member.displayName}
      getDescription={member =>
        joinDetails(
          member.team ?? member.email,
          member.status !== 'active' &&
            getEnumLabel('memberStatus', member.status),
        )
      }
      renderLeading={member => <MemberAvatar name={member.displayName} />}
    />
  );
}
