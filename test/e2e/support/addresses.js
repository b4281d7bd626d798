// The tests use three consecutive ports, so that they can run beside `npm run dev`.
const API_PORT = Number(process.env.E2E_PORT ?? 8700);
const PREVIEW_PORT = API_PORT + 2;

module.exports = {
    API_PORT,
    PREVIEW_PORT,
    API_URL: `http://127.0.0.1:${API_PORT}`,
    SECOND_API_URL: `http://127.0.0.1:${API_PORT + 1}`,
    PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`
};
