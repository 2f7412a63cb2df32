export function createShare(share) {
  async function openShareSheet({title, ...content}) {
    const result = await share.open({
      ...content,
      // `title` heads Android's chooser, and `subject` is used by mail apps.
      ...(title ? {title, subject: title} : {}),
      failOnCancel: false,
    });
    return result.success ? 'shared' : 'cancelled';
  }

  return {
    shareText: ({title, message}) => openShareSheet({title, message}),
    shareFile: (file, {title} = {}) =>
      openShareSheet({title, url: file.uri, type: file.type}),
  };
}
