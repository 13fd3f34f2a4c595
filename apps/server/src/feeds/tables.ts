export interface FeedsTables {
  feed_keys: {
    id: string;
    name: string;
    photos: boolean;
    key_hash: string;
    ending: string;
    created_at: string;
  };
}
