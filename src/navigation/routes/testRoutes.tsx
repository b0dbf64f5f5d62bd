import { TestReportScreen } from '../../screens/Reports/TestReport/TestReportScreen';
import { MockListScreen } from '../../screens/Tests/MockList/MockListScreen';
import { MockRulesScreen } from '../../screens/Tests/MockRules/MockRulesScreen';
import { TestRunnerScreen } from '../../screens/Tests/TestRunner/TestRunnerScreen';
import { RootStack } from '../RootStack';

export type TestParamList = {
  DiagnosticRunner: { sessionId: string };
  DiagnosticResult: { sessionId: string };
  MockList: undefined;
  MockRules: { sectionCode?: string };
  MockRunner: { sessionId: string };
  ScoreReport: { sessionId: string };
};

export const testRoutes = (
  <>
    <RootStack.Screen
      name="DiagnosticRunner"
      component={TestRunnerScreen}
      options={{ gestureEnabled: false }}
    />
    <RootStack.Screen name="DiagnosticResult" component={TestReportScreen} />
    <RootStack.Screen name="MockList" component={MockListScreen} />
    <RootStack.Screen name="MockRules" component={MockRulesScreen} />
    <RootStack.Screen
      name="MockRunner"
      component={TestRunnerScreen}
      options={{ gestureEnabled: false }}
    />
    <RootStack.Screen name="ScoreReport" component={TestReportScreen} />
  </>
);
