export interface AssessmentsTables {}
