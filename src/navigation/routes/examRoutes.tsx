export type ExamParamList = {
  ExamPicker: undefined;
  ExamDetail: { examId: string };
  MyExams: undefined;
};

export const examRoutes = <></>;
