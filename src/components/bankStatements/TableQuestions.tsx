import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChooseStatementColumns,
  useChooseStatementFormats,
} from '../../hooks/bankStatements/useStatementMutations';
import type { BankStatement, BankStatementTable } from '../../types/bankStatements';
import type { FieldDescriber } from '../../types/imports';
import { replaceScreen } from '../../utils/navigation';
import { Banner, ScreenHeader, ScreenLayout } from '../common';
import { ColumnMappingForm } from '../imports/columns/ColumnMappingForm';
import { ColumnSummaryCard } from '../imports/columns/ColumnSummaryCard';
import { ExpandableListCard } from '../imports/ExpandableListCard';
import { FormatQuestionCard } from '../imports/FormatQuestionCard';
import { RowErrorItem } from '../imports/RowErrorItem';
import { StatementHeader } from './StatementHeader';
import { StatementUploadButton } from './StatementUploadButton';

type TableQuestionsProps = { statement: BankStatement; table: BankStatementTable };

/** Asks how to read a CSV or XLSX statement: first its columns, and then its dates and amounts. */
export function TableQuestions({ statement, table }: TableQuestionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chooseColumns = useChooseStatementColumns(statement.id);
  const chooseFormats = useChooseStatementFormats(statement.id);
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const { section, fileName } = statement;
  const { mapping, questions, errors, errorCount } = table;

  const describeField: FieldDescriber = field => ({
    label: t(`bankStatements.fields.${field}.label`, { defaultValue: field }),
    hint: t(`bankStatements.fields.${field}.hint`, { defaultValue: '' }),
  });

  if (isEditingColumns || !mapping.isConfirmed) {
    return (
      <ColumnMappingForm
        header={<ScreenHeader title={t('columns.screenTitle')} subtitle={fileName} />}
        mapping={mapping}
        describeField={describeField}
        onSubmit={choice =>
          chooseColumns.mutateAsync(choice).then(() => setIsEditingColumns(false))
        }
      />
    );
  }
  return (
    <ScreenLayout
      header={<StatementHeader statement={statement} />}
      footer={
        errorCount > 0 && (
          <StatementUploadButton
            section={section}
            label={t('imports.chooseAnotherFile')}
            onUploaded={statementId => replaceScreen(navigation, 'BankStatement', { statementId })}
          />
        )
      }
    >
      {questions.map(question => (
        <FormatQuestionCard
          key={question.name}
          question={question}
          isDisabled={chooseFormats.isPending}
          onAnswer={format => chooseFormats.mutate({ [question.name]: format })}
        />
      ))}
      {errorCount > 0 && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('imports.errorCount', { count: errorCount })}
          message={t('bankStatements.errorsMessage')}
        />
      )}
      <ExpandableListCard
        title={t('imports.errorsTitle')}
        items={errors}
        totalCount={errorCount}
        renderItem={error => <RowErrorItem error={error} section={section} />}
      />
      <ColumnSummaryCard
        mapping={mapping}
        describeField={describeField}
        onEdit={() => setIsEditingColumns(true)}
      />
    </ScreenLayout>
  );
}
