import type { PathConfigMap } from '@react-navigation/native';
import { AssignTransferScreen } from '../../screens/bankStatements/AssignTransferScreen';
import { BankStatementScreen } from '../../screens/bankStatements/BankStatementScreen';
import { BankStatementsScreen } from '../../screens/bankStatements/BankStatementsScreen';
import { BankTransfersScreen } from '../../screens/bankStatements/BankTransfersScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const bankStatementLinks: PathConfigMap<StackParamList> = {
  BankStatements: 'staff/:section/bank-statements',
  BankStatement: 'bank-statements/:statementId',
  BankTransfers: 'staff/:section/bank-transfers',
  AssignTransfer: 'bank-transfers/:transferId/assign',
};

export const bankStatementScreens = (
  <>
    <Stack.Screen name="BankStatements" component={BankStatementsScreen} getId={getRouteId} />
    <Stack.Screen name="BankStatement" component={BankStatementScreen} getId={getRouteId} />
    <Stack.Screen name="BankTransfers" component={BankTransfersScreen} getId={getRouteId} />
    <Stack.Screen name="AssignTransfer" component={AssignTransferScreen} getId={getRouteId} />
  </>
);
