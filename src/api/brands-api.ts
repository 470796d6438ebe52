import type { BrandFilter } from '@/src/lib/domain';

import type { ApiClient } from './client';
import type { BrandDetail, BrandPage, Contact, CustomBrandInput } from './types';

export function listBrands(
  api: ApiClient,
  filter: BrandFilter,
  cursor?: string,
): Promise<BrandPage> {
  const query = {
    q: filter.searchText || undefined,
    category: filter.category,
    new: filter.isNewOnly || undefined,
    cursor,
  };
  return api.send((http, signal) => http.GET('/brands', { params: { query }, signal }));
}

export function getBrand(api: ApiClient, id: string): Promise<BrandDetail> {
  return api.send((http, signal) => http.GET('/brands/{id}', { params: { path: { id } }, signal }));
}

export async function listContacts(api: ApiClient, id: string): Promise<Contact[]> {
  const contacts = await api.send((http, signal) =>
    http.GET('/brands/{id}/contacts', { params: { path: { id } }, signal }),
  );
  return contacts.items;
}

export function createCustomBrand(api: ApiClient, body: CustomBrandInput): Promise<BrandDetail> {
  return api.send((http, signal) => http.POST('/brands', { body, signal }));
}

export function updateCustomBrand(
  api: ApiClient,
  id: string,
  body: CustomBrandInput,
): Promise<BrandDetail> {
  return api.send((http, signal) =>
    http.PUT('/brands/{id}', { params: { path: { id } }, body, signal }),
  );
}

export async function deleteCustomBrand(api: ApiClient, id: string): Promise<void> {
  await api.send((http, signal) =>
    http.DELETE('/brands/{id}', { params: { path: { id } }, signal }),
  );
}
