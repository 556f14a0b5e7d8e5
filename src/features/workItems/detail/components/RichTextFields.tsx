import { RichText } from '../../../../shared/richText';
import { Panel, Section } from '../../../../shared/ui';
import { Markdown } from '../../../people';
import type { FieldDefinition } from '../../model/process';
import type { WorkItemDetail } from '../../model/workItem';
import { getFilledFields } from '../model/fields';

interface RichTextFieldsProps {
  workItem: WorkItemDetail;
  definitions: FieldDefinition[];
}

/** One section for each filled multiline field, such as the description or the repro steps. */
export function RichTextFields({ workItem, definitions }: RichTextFieldsProps) {
  return getFilledFields(workItem.fields, definitions).map(
    ({ referenceName, name, dataType, value }) =>
      dataType === 'html' &&
      typeof value === 'string' && (
        <Section key={referenceName} title={name}>
          <Panel>
            {workItem.markdownFields.includes(referenceName) ? (
              <Markdown project={workItem.project} content={value} />
            ) : (
              <RichText format="html" content={value} />
            )}
          </Panel>
        </Section>
      ),
  );
}
