import { useListPathsQuery } from '../../api/processApi';
import { FIELD } from '../../model/fieldNames';
import { formatPath } from '../../model/paths';
import { usePathOptions } from '../hooks/usePathOptions';
import { ChoiceControl } from './ChoiceControl';
import type { ControlProps } from './controlProps';

/** Edits the area or the iteration. */
export function PathControl({ form, field, ...props }: ControlProps<string>) {
  const kind = field.referenceName === FIELD.areaPath ? 'areas' : 'iterations';
  const pathsQuery = useListPathsQuery({ project: form.project, kind });
  const options = usePathOptions(pathsQuery.currentData);

  return (
    <ChoiceControl
      {...props}
      valueLabel={formatPath(props.value)}
      options={options}
      query={pathsQuery}
    />
  );
}
