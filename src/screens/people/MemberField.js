import {RecordField} from '../../components';
import {MemberChooser} from './MemberChooser';

/** A form field whose value is a member's id. `initialName` is the name of the initial value. */
export function MemberField({filter, isEligible, ...fieldProps}) {
  return (
    <RecordField
      {...fieldProps}
      getName={member => member.displayName}
      renderChooser={chooserProps => (
        <MemberChooser
          {...chooserProps}
          title={fieldProps.label}
          filter={filter}
          isEligible={isEligible}
        />
      )}
    />
  );
}
