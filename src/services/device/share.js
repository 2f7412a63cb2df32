/** Both methods resolve when the sheet closes. Android cannot tell a share from a cancellation. */
export function createShare(share) {
  async function openShareSheet({title, ...content}) {
    await share.open({
      ...content,
      // `title` heads Android's chooser, and `subject` is used by mail apps.
      ...(title ? {title, subject: title} : {}),
      failOnCancel: false,
    });
  }

  return {
    shareText: ({title, message}) => openShareSheet({title, message}),
    shareFile: (file, {title} = {}) =>
      openShareSheet({title, url: file.uri, type: file.type}),
  };
}
