import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColumnForm } from '../../hooks/columns/useColumnForm';
import type { ColumnChoice, ColumnMapping, FieldDescriber } from '../../types/columns';
import { findColumns, listAssignedLetters, toColumnChoice } from '../../utils/columns/columns';
import { Banner, Button, Card, FormLayout } from '../common';
import { ColumnPicker } from './ColumnPicker';
import { RowFilterCard } from './RowFilterCard';
import { UnreadColumnPicker } from './UnreadColumnPicker';

type ColumnMappingFormProps = {
  header: ReactNode;
  mapping: ColumnMapping;
  describeField: FieldDescriber;
  onSubmit: (choice: ColumnChoice) => Promise<unknown>;
};

/** Maps a file's columns to the fields that `mapping` lists, whatever the file is for. */
export function ColumnMappingForm({
  header,
  mapping,
  describeField,
  onSubmit,
}: ColumnMappingFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const columnForm = useColumnForm(mapping, describeField);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const { isConfirmed, fields, requiredFields, questions } = mapping;

  const askedFields = fields.filter(({ name }) => questions.some(({ field }) => field === name));
  const unreadQuestions = questions.filter(({ field, values }) => !field && !values);
  const otherFields = fields.filter(field => !askedFields.includes(field));
  const visibleFields = otherFields.filter(
    ({ name }) =>
      showsAllFields ||
      columnForm.lettersByField[name]?.length ||
      listAssignedLetters(mapping, name).length > 0 ||
      requiredFields.some(([firstField]) => firstField === name),
  );

  return (
    <FormLayout
      form={columnForm.form}
      header={header}
      submitLabel={t('columns.submit')}
      onSubmit={values => onSubmit(toColumnChoice(values))}
    >
      <Banner
        icon={Columns3}
        tone="info"
        title={isConfirmed ? undefined : t('columns.introTitle')}
        message={t(
          mapping.columns.some(column => column.header)
            ? 'columns.intro'
            : 'columns.introWithoutHeaders',
        )}
      />
      {askedFields.length + unreadQuestions.length > 0 && (
        <Card title={t('columns.toCheck')}>
          {askedFields.map(field => (
            <ColumnPicker key={field.name} columnForm={columnForm} field={field} />
          ))}
          {unreadQuestions.map(question => (
            <UnreadColumnPicker
              key={question.columnLetters.join()}
              columnForm={columnForm}
              question={question}
            />
          ))}
        </Card>
      )}
      {questions.map(({ columnLetters, values }) => {
        const [column] = findColumns(mapping, columnLetters);
        return (
          column &&
          values && (
            <RowFilterCard
              key={column.letter}
              columnForm={columnForm}
              column={column}
              values={values}
            />
          )
        );
      })}
      {visibleFields.length > 0 && (
        <Card title={t('columns.title')}>
          {visibleFields.map(field => (
            <ColumnPicker key={field.name} columnForm={columnForm} field={field} />
          ))}
        </Card>
      )}
      {visibleFields.length < otherFields.length && (
        <Button
          variant="text"
          label={t('columns.showAllFields')}
          onPress={() => setShowsAllFields(true)}
        />
      )}
    </FormLayout>
  );
}
