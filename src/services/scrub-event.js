const PERSONAL_TEXT = /\S+@\S+|\?\S+|[A-Z]*\+?\d[\d -]{4,}\d/g;

function scrubFrame({ filename, abs_path: absolutePath, vars, ...frame }) {
  return { ...frame, filename: filename?.split('?')[0] };
}

function scrubException({ type, value, mechanism, stacktrace }) {
  return {
    type,
    mechanism,
    value: value?.replace(PERSONAL_TEXT, '[removed]'),
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
  };
}

/** Removes everything from a Sentry event that can identify a person, except the user id. */
export function scrubEvent(event) {
  const { request, breadcrumbs, extra, message, transaction, user, exception, ...rest } = event;
  return {
    ...rest,
    user: user?.id ? { id: user.id } : undefined,
    exception: exception && { values: exception.values.map(scrubException) },
  };
}
