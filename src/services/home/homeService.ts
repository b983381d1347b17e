import type { Home } from '../../types/api';
import { apiClient } from '../apiClient';

export async function getHome(): Promise<Home> {
  const { data } = await apiClient.get<Home>('/home');
  return data;
}
