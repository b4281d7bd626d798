export class HttpError extends Error {
    constructor(status, code, headers = {}) {
        super(code);
        this.response = {status, data: {code, message: code}, headers};
    }
}

export const requireUser = user => {
    if (!user) {
        throw new HttpError(401, 'unauthorized');
    }
    return user;
};
