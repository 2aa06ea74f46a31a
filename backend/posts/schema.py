from common.errors import ErrorCode
from common.schema import describe_errors

POSTING_ERRORS = (ErrorCode.MUTED, ErrorCode.PROFILE_INCOMPLETE, ErrorCode.RATE_LIMITED)
DELETION_RESPONSES = {204: None, **describe_errors(ErrorCode.FORBIDDEN)}
