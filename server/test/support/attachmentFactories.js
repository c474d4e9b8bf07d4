export const PDF_CONTENT = Buffer.from("%PDF-1.7\n1 0 obj\n<<>>\nendobj\ntrailer\n<<>>\n%%EOF\n");

/** Returns the supertest request that uploads a file to `job`. */
export function uploadAttachment(user, job, options = {}) {
  const { fileName = "record.pdf", content = PDF_CONTENT, kind } = options;
  return user.post(`/jobs/${job.id}/attachments`).query({ kind }).attach("file", content, fileName);
}

export async function createAttachment(user, job, options) {
  const response = await uploadAttachment(user, job, options).expect(201);
  return response.body;
}
