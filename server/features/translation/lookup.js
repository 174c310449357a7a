/** Finds a record's translation through the record's own service, which checks access. */
export function createTranslationLookup({
  translations,
  posts,
  comments,
  jobs,
  applications,
  messages,
}) {
  const serviceByType = {
    post: posts,
    comment: comments,
    job: jobs,
    application: applications,
    message: messages,
  };

  return {
    async getTranslation(reader, type, id) {
      const record = await serviceByType[type].getOriginal(reader, id);
      await translations.attachAwaited(type, record, reader);
      return { translation: record.translation, translationState: record.translationState };
    },
  };
}
