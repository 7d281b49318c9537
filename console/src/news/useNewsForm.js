import { createChinaInstant } from '@milepost/rules/chinaTime';
import { PRODUCT_KINDS } from '@milepost/rules/enums';
import { instantSchema } from '@milepost/rules/fields/dates';
import { reportIssue } from '@milepost/rules/issues';
import { newsLinkSchema, newsSchema } from '@milepost/rules/schemas/news';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { formatTimestamp } from '../utils/formatTimestamp';
import { readDraft, saveDraft } from './drafts';

export const LINK_TYPES = ['none', 'category', 'offer'];
export const TIMINGS = ['now', 'scheduled'];

const fieldsSchema = newsSchema.pick({ title: true, body: true, coverKey: true }).extend({
  linkType: z.enum(LINK_TYPES),
  linkKind: z.enum(PRODUCT_KINDS),
  linkOffer: newsLinkSchema.nullable(),
  timing: z.enum(TIMINGS),
  chinaDateTime: z.string(),
});

function buildFormValues({
  title = '',
  body = '',
  coverKey = null,
  link,
  linkTitle,
  publishedAt,
} = {}) {
  const linkOffer = link?.id ? { ...link, title: linkTitle } : null;
  return {
    title,
    body,
    coverKey,
    linkType: linkOffer ? 'offer' : (link?.type ?? 'none'),
    linkKind: link?.kind ?? PRODUCT_KINDS[0],
    linkOffer,
    timing: publishedAt ? 'scheduled' : 'now',
    chinaDateTime: publishedAt ? formatTimestamp(publishedAt, 'T') : '',
  };
}

function parseLink({ linkType, linkKind, linkOffer }, context) {
  if (linkType === 'none') return null;
  if (linkType === 'category') return { type: 'category', kind: linkKind };
  return linkOffer ?? reportIssue(context, 'REQUIRED', { path: ['linkOffer'] });
}

/** Returns null for now, and undefined to keep the time in `savedValues`. */
function parsePublishedAt({ timing, chinaDateTime }, savedValues, context) {
  const path = ['chinaDateTime'];
  if (timing === 'now') return null;
  if (chinaDateTime === '') return reportIssue(context, 'REQUIRED', { path });
  if (chinaDateTime === savedValues.chinaDateTime) return undefined;

  const instant = createChinaInstant(...chinaDateTime.split('T'));
  if (instant <= Date.now()) return reportIssue(context, 'NEWS_SCHEDULE_PASSED', { path });
  return (
    instantSchema.safeParse(instant.toJSON()).data ?? reportIssue(context, 'DATE_INVALID', { path })
  );
}

/** Parses the form's values to a request body. */
function createFormSchema(savedValues) {
  return fieldsSchema.transform((values, context) => ({
    title: values.title,
    body: values.body,
    coverKey: values.coverKey,
    link: parseLink(values, context),
    publishedAt: parsePublishedAt(values, savedValues, context),
  }));
}

/** Returns the drafted `form` for `news`, which is undefined for a new item. */
export function useNewsForm(news) {
  const newsId = news?.id;
  const [restoredDraft] = useState(() => readDraft(newsId));
  const savedValues = buildFormValues(news);
  const form = useSchemaForm(createFormSchema(savedValues), restoredDraft ?? savedValues);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft(newsId, values),
      }),
    [newsId, subscribe],
  );

  return { form, isDraftRestored: restoredDraft !== null };
}
