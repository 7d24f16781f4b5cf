// The `demo-` prefix keeps the Firebase tools from contacting a real project.
export const PROJECT_ID = 'demo-upcurl';
