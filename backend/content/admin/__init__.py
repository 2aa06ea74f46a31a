from content.admin import drafts, feedback, illustrations, publications

__all__ = ["drafts", "feedback", "illustrations", "publications"]
