export interface FeedsTables {}
