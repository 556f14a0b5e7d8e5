import { apiPath, createQueryFn, type HttpClient } from '../../../shared/api';
import type { RunReference } from '../model/run';
import { provideRunTag, taggedApi } from './tags';

const MAX_TEST_RUN_COUNT = 5;
const MAX_RESULTS_PER_TEST_RUN = 50;

export interface FailedTest {
  id: string;
  title: string;
  testRunName: string;
  errorMessage?: string;
}

interface TestReport {
  totalCount: number;
  failedCount: number;
  /** Can hold fewer than `failedCount`. */
  failedTests: FailedTest[];
}

interface TestRunResponse {
  id: number;
  name: string;
  totalTests?: number;
  /** The service's name for the failed tests. */
  unanalyzedTests?: number;
}

interface TestResultResponse {
  id: number;
  testCaseTitle?: string;
  automatedTestName?: string;
  errorMessage?: string;
}

async function fetchFailedTests(
  client: HttpClient,
  project: string,
  testRun: TestRunResponse,
): Promise<FailedTest[]> {
  const results = await client.getList<TestResultResponse>(
    apiPath`/${project}/_apis/test/runs/${testRun.id}/results`,
    { params: { outcomes: 'failed', $top: MAX_RESULTS_PER_TEST_RUN } },
  );
  return results.map(result => ({
    id: `${testRun.id}/${result.id}`,
    title: result.testCaseTitle ?? result.automatedTestName ?? testRun.name,
    testRunName: testRun.name,
    errorMessage: result.errorMessage,
  }));
}

async function fetchTestReport(
  client: HttpClient,
  { project, runId }: RunReference,
): Promise<TestReport> {
  const testRuns = await client.getList<TestRunResponse>(apiPath`/${project}/_apis/test/runs`, {
    params: { buildUri: `vstfs:///Build/Build/${runId}`, includeRunDetails: true },
  });
  const failedTests = await Promise.all(
    testRuns
      .filter(testRun => testRun.unanalyzedTests)
      .slice(-MAX_TEST_RUN_COUNT)
      .map(testRun => fetchFailedTests(client, project, testRun)),
  );
  return {
    totalCount: testRuns.reduce((sum, { totalTests = 0 }) => sum + totalTests, 0),
    failedCount: testRuns.reduce((sum, { unanalyzedTests = 0 }) => sum + unanalyzedTests, 0),
    failedTests: failedTests.flat(),
  };
}

export const { useGetRunTestReportQuery } = taggedApi.injectEndpoints({
  endpoints: build => ({
    getRunTestReport: build.query<TestReport, RunReference>({
      queryFn: createQueryFn(fetchTestReport),
      providesTags: provideRunTag,
    }),
  }),
});
