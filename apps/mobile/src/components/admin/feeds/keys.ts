import { feedKeySchema, madeFeedKeySchema, type FeedKeyInput } from '@landslide/domain';
import { useQuery } from '@tanstack/react-query';
import { client } from '@/lib/client';
import { deleting, write } from '../parts/writes';

const path = '/feed-keys';
const queryKey = ['feed-keys'];

export const useFeedKeys = () =>
  useQuery({ queryKey, queryFn: () => client.call({ path, reply: feedKeySchema.array() }) });

export const makeKey = (body: FeedKeyInput) =>
  write({ method: 'POST', path, body, reply: madeFeedKeySchema }, queryKey);

export const revokeKey = (id: string) => write(deleting(path, id), queryKey);
