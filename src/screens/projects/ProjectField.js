import {RecordField} from '../../components';
import {ProjectChooser} from './ProjectChooser';
import {useProjectOptions} from './useProjectOptions';

/** A form field whose value is a project's id. `initialName` names a project that is not listed. */
export function ProjectField(fieldProps) {
  const {projects} = useProjectOptions();
  return (
    <RecordField
      {...fieldProps}
      records={projects}
      getName={project => project.name}
      renderChooser={chooserProps => <ProjectChooser {...chooserProps} />}
    />
  );
}
